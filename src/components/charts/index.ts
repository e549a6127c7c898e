export { LineChart } from './LineChart';
export type { ChartPoint } from './LinePlot';
