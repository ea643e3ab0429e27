/** Keeps one result, and works it out again when any of its inputs is another. */
export function cache<Result>(): (
  inputs: unknown[],
  work: () => Result,
) => Result {
  let kept: {inputs: unknown[]; result: Result} | undefined;
  return (inputs, work) => {
    if (!kept?.inputs.every((input, index) => input === inputs[index])) {
      kept = {inputs, result: work()};
    }
    return kept.result;
  };
}
