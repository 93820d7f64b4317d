/** Returns a function that reuses its last result while every argument keeps its identity. */
export function memoizeLastCall<Arguments extends unknown[], Result>(
  calculateResult: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  let lastCall: { args: Arguments; result: Result } | undefined;

  return (...args) => {
    if (!lastCall?.args.every((argument, index) => argument === args[index])) {
      lastCall = { args, result: calculateResult(...args) };
    }
    return lastCall.result;
  };
}
