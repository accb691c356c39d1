const ROW_WIDTHS = [520, 380, 600, 440, 560, 320, 480, 580];

/** Resolves to a JPEG blob of a certificate on a desk, larger than the compression limit. */
export function drawDocumentPhoto() {
  const canvas = new OffscreenCanvas(1500, 2000);
  const context = canvas.getContext('2d');
  const fillRectangle = (color, ...bounds) => {
    context.fillStyle = color;
    context.fillRect(...bounds);
  };

  fillRectangle('#57534E', 0, 0, canvas.width, canvas.height);
  context.rotate(-0.015);
  fillRectangle('#44403C', 106, 136, 1300, 1780);
  fillRectangle('#FAFAF7', 90, 120, 1300, 1780);

  fillRectangle('#1E3A8A', 200, 400, 1080, 8);
  context.font = 'bold 96px serif';
  context.textAlign = 'center';
  context.fillText('CERTIFICATE', 740, 340);

  ROW_WIDTHS.forEach((width, index) => {
    const top = 520 + index * 115;
    fillRectangle('#C7CBD1', 200, top, 300, 28);
    fillRectangle('#6B7280', 600, top, width, 28);
  });

  fillRectangle('#6B7280', 200, 1720, 420, 5);
  context.strokeStyle = '#6D5BD0';
  context.lineWidth = 10;
  context.arc(1100, 1640, 130, 0, 2 * Math.PI);
  context.stroke();

  return canvas.convertToBlob({ type: 'image/jpeg' });
}
