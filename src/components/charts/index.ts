export { listTickIndexes } from './geometry';
export { Heatmap, type HeatmapCell, type HeatmapProps } from './Heatmap';
export { LineChart } from './LineChart';
export { LinePlot, type ChartPoint } from './LinePlot';
export { MoodShadeLegend } from './MoodShadeLegend';
