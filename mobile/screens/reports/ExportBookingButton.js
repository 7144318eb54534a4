import { getBookingFileName } from '@wakala/domain/exportFiles';
import Button from '../../components/Button';
import useFileExport from '../../hooks/useFileExport';

/** Shares the PDF of `booking`. Other props go to its Button. */
export default function ExportBookingButton({ booking, ...buttonProps }) {
  const { startExport, progress } = useFileExport(() => ({
    url: `/bookings/${booking.id}/pdf`,
    fileName: getBookingFileName(booking),
  }));
  return (
    <Button
      label="Export PDF"
      icon="export-variant"
      isOnlineOnly
      isLoading={progress !== null}
      onPress={() => startExport('pdf')}
      {...buttonProps}
    />
  );
}
