/** The store's own refusal, as opposed to the storage failing. Its message is fit to show. */
export class StoreError extends Error {}
