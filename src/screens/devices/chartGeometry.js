const MIN_SPAN_MS = 60_000;
const HEADROOM = 1.2;

/**
 * Lays a signal's series out in a box.
 *
 * @param {import('../../api/schema').components['schemas']['SignalHistory']} history
 * @param {{ left: number, right: number, top: number, bottom: number }} box
 */
export function layOutChart(history, series, box) {
  const { points, binary, lowerLimit = 0, upperLimit } = series;
  const endTime = Date.parse(history.to);
  // A tracker that was just powered up has seconds of data, which should not be a sliver.
  const startTime = Math.min(Date.parse(points[0].at), endTime - MIN_SPAN_MS);
  const values = points.map((point) => point.value);
  const minValue = Math.min(0, ...values);
  const maxValue = Math.max(1, lowerLimit, ...values) * HEADROOM;

  const getX = (time) =>
    box.left +
    (Math.max(0, Date.parse(time) - startTime) / (endTime - startTime)) * (box.right - box.left);
  const getY = (value) =>
    box.bottom - ((value - minValue) / (maxValue - minValue)) * (box.bottom - box.top);
  const vertices = points.map((point) => ({ x: getX(point.at), y: getY(point.value) }));
  const drawSegment = ({ x, y }) => (binary ? `H${x}V${y}` : `L${x} ${y}`);

  return {
    startTime,
    vertices,
    getY,
    path: `M${vertices[0].x} ${vertices[0].y}${vertices.slice(1).map(drawSegment).join('')}`,
    limits: [series.lowerLimit, upperLimit].filter((limit) => limit <= maxValue),
    ignitionBands: listIgnitionPeriods(history).map(({ from, to }) => ({
      x: getX(from),
      width: getX(to) - getX(from),
    })),
  };
}

function listIgnitionPeriods(history) {
  const { points } = history.series.find((series) => series.key === 'ignition');
  const changes = points.filter((point, index) => point.value !== points[index - 1]?.value);
  return changes.flatMap((change, index) =>
    change.value === 1 ? [{ from: change.at, to: changes[index + 1]?.at ?? history.to }] : [],
  );
}
