export const SOURCE_LABELS = ['traffic', 'speech', 'machinery', 'music', 'other'];

// A group of n clips weighs as much as n^0.7 independent clips, since its clips sound alike.
const GROUP_SIZE_EXPONENT = 0.7;

/** Returns the lists of `examples` that share a `groupId`. */
export function groupExamples(examples) {
  const groupsById = new Map(examples.map(({ groupId }) => [groupId, []]));
  examples.forEach((example) => groupsById.get(example.groupId).push(example));
  return [...groupsById.values()];
}

/** Returns `pickExample()`, which picks every class equally often and discounts large groups. */
export function createExampleSampler(examples, random) {
  const groupsByLabel = SOURCE_LABELS.map((label) =>
    groupExamples(examples.filter((example) => example.label === label)),
  ).filter((groups) => groups.length > 0);
  // Each group is listed in proportion to its weight.
  const listingsByLabel = groupsByLabel.map((groups) =>
    groups.flatMap((group) =>
      Array(Math.round(10 * group.length ** GROUP_SIZE_EXPONENT)).fill(group),
    ),
  );
  const { pickItem } = random;
  return { pickExample: () => pickItem(pickItem(pickItem(listingsByLabel))) };
}
