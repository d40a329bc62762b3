import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {MARGIN, layOutPages} from './pdfPages.js';

const INK = '#363D4E';
const SHADE = '#E5F2FF';
const RULE = '#D9DBE1';
const RULE_WIDTH = 0.4;

function drawBlock(doc, {style, slots, lines, lineHeight, height}, top) {
  const {typeface, size, padding = 0} = style;
  const right = doc.page.width - MARGIN;
  if (style.isShaded) {
    doc
      .rect(MARGIN, top, right - MARGIN, height)
      .fill(SHADE)
      .fillColor(INK);
  }
  if (style.isRuled) {
    doc
      .moveTo(MARGIN, top + height)
      .lineTo(right, top + height)
      .stroke();
  }
  doc.font(typeface.source, size);
  slots.forEach(({left, width, isRightAligned}, slot) => {
    lines[slot].forEach((text, line) => {
      const indent = isRightAligned ? width - typeface.widthOf(text, size) : 0;
      doc.text(text, left + indent, top + padding + line * lineHeight, {
        lineBreak: false,
      });
    });
  });
}

export function writePdf(table) {
  const {size, pages, footerOf} = layOutPages(table);
  const doc = new PDFDocument({
    size,
    margin: 0,
    autoFirstPage: false,
    font: null,
    fontLayoutCache: false,
    lang: 'en',
    info: {Title: table.name},
  });
  pages.forEach((blocks, index) => {
    doc.addPage().fillColor(INK).strokeColor(RULE).lineWidth(RULE_WIDTH);
    let top = MARGIN;
    for (const block of blocks) {
      drawBlock(doc, block, top);
      top += block.height;
    }
    drawBlock(doc, footerOf(index + 1), doc.page.height - MARGIN);
  });
  doc.end();
  return buffer(doc);
}
