export * from './transfer.contract';
