interface ContingencyTable {
  /** Products that contain the ingredient, among those with each outcome. */
  reactedWithCount: number;
  toleratedWithCount: number;
  /** All products with each outcome. */
  reactedCount: number;
  toleratedCount: number;
}

const logFactorials = [0];

function getLogFactorial(value: number): number {
  for (let next = logFactorials.length; next <= value; next += 1) {
    logFactorials.push(logFactorials[next - 1] + Math.log(next));
  }
  return logFactorials[value];
}

function calculateLogBinomial(setSize: number, subsetSize: number): number {
  return (
    getLogFactorial(setSize) - getLogFactorial(subsetSize) - getLogFactorial(setSize - subsetSize)
  );
}

/** The one-sided probability of at least `reactedWithCount` if reactions ignore the ingredient. */
export function calculateFisherPValue(table: ContingencyTable): number {
  const { reactedWithCount, toleratedWithCount, reactedCount, toleratedCount } = table;
  const withCount = reactedWithCount + toleratedWithCount;
  const logTableCount = calculateLogBinomial(reactedCount + toleratedCount, withCount);
  let pValue = 0;
  for (let count = reactedWithCount; count <= Math.min(withCount, reactedCount); count += 1) {
    pValue += Math.exp(
      calculateLogBinomial(reactedCount, count) +
        calculateLogBinomial(toleratedCount, withCount - count) -
        logTableCount,
    );
  }
  return pValue;
}
