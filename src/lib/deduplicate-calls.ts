/** Wraps `run` so that concurrent calls with equal arguments share one promise. */
export function deduplicateCalls<Arguments extends string[], Result>(
  run: (...args: Arguments) => Promise<Result>,
) {
  const promisesByArguments = new Map<string, Promise<Result>>();

  return (...args: Arguments): Promise<Result> => {
    const id = JSON.stringify(args);
    const promise =
      promisesByArguments.get(id) ?? run(...args).finally(() => promisesByArguments.delete(id));
    promisesByArguments.set(id, promise);
    return promise;
  };
}
