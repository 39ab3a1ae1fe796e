export type InTurn = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs the tasks that it is given one after another, whether or not they succeed. */
export function createTurns(): InTurn {
  let previous: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previous.then(task);
    previous = Promise.allSettled([result]);
    return result;
  };
}
