export * from './groupBy';
export * from './heatmap';
export * from './load';
export * from './periods';
export * from './plot';
export * from './records';
export * from './series';
export * from './week';
