import { getReportFileName } from '@wakala/domain/exportFiles';
import { MAX_PDF_REPORT_ROWS } from '@wakala/domain/limits';
import FooterStrip from '../../components/booking/FooterStrip';
import Button from '../../components/Button';
import Footer from '../../components/Footer';
import Row from '../../components/Row';
import useFileExport from '../../hooks/useFileExport';
import { describeFailure } from '../../utils/failures';
import ExportProgress from './ExportProgress';
import ReportSummary from './ReportSummary';

/** An export does not wait for the summary, and does not need it to succeed. */
export default function ReportFooter({ filter, isFilterValid, summaryQuery }) {
  const summary = summaryQuery.currentData;
  const canExport = isFilterValid && summary?.bookingCount !== 0;
  const isTooLargeForPdf = summary?.bookingCount > MAX_PDF_REPORT_ROWS;
  const { startExport, cancelExport, progress } = useFileExport((format) => ({
    url: '/reports/bookings',
    params: { ...filter, format },
    fileName: getReportFileName({ ...filter, agencyName: summary?.agencyName, format }),
  }));

  return (
    <Footer>
      <ReportSummary query={summaryQuery} />
      {isTooLargeForPdf && (
        <FooterStrip
          tone="warning"
          icon="file-alert-outline"
          {...describeFailure({ code: 'REPORT_TOO_LARGE' })}
        />
      )}
      {progress ? (
        <ExportProgress progress={progress} onCancel={cancelExport} />
      ) : (
        <Row gap="md">
          <Button
            variant={isTooLargeForPdf ? 'primary' : 'secondary'}
            label="Export CSV"
            shouldGrow
            isOnlineOnly
            isDisabled={!canExport}
            onPress={() => startExport('csv')}
          />
          <Button
            label="Export PDF"
            shouldGrow
            isOnlineOnly
            isDisabled={!canExport || isTooLargeForPdf}
            onPress={() => startExport('pdf')}
          />
        </Row>
      )}
    </Footer>
  );
}
