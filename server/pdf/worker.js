import { join } from 'node:path';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import { CURRENCY } from '@wakala/domain/money';
import { buildBookingDocument } from './bookingDocument.js';
import { formatBusinessTime } from './documentText.js';
import { FONT_FAMILIES, readFontFiles } from './fonts.js';
import { buildReportDocument } from './reportDocument.js';

const TEMPLATE_DIRECTORY = join(import.meta.dirname, 'templates');
const BUILDERS_BY_TEMPLATE = { booking: buildBookingDocument, report: buildReportDocument };

const compiler = NodeCompiler.create({
  workspace: TEMPLATE_DIRECTORY,
  fontArgs: [{ fontBlobs: readFontFiles() }],
});

/** Returns the PDF of `subject`. The template reads JSON, so no value is parsed as Typst markup. */
export default function compilePdf({ templateName, subject, now, timeZone }) {
  const data = {
    ...BUILDERS_BY_TEMPLATE[templateName](subject, timeZone),
    exportTime: formatBusinessTime(now, timeZone),
    currency: CURRENCY,
    fontFamilies: FONT_FAMILIES,
  };
  const mainFilePath = join(TEMPLATE_DIRECTORY, `${templateName}.typ`);
  try {
    return compiler.pdf(
      { mainFilePath, inputs: { data: JSON.stringify(data) } },
      { pdfTags: false },
    );
  } finally {
    // Typst keeps every layout in memory until it is evicted.
    compiler.evictCache(0);
  }
}
