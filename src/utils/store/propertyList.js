/** Returns the diagnosis that stands for a property: its newest scored one, or else its newest. */
export function getLatestDiagnosis({ diagnoses }) {
  return diagnoses.find(({ status }) => status === 'complete') ?? diagnoses[0];
}

/** Returns selectPropertySummaries' entries in `sortOrder`, which is "newest" or "bestScore". */
export function sortPropertySummaries(summaries, sortOrder) {
  return summaries
    .map((summary) => ({
      summary,
      score: sortOrder === 'bestScore' ? (getLatestDiagnosis(summary)?.score ?? -1) : 0,
      timeMs: Date.parse((summary.diagnoses[0] ?? summary.property).createdAt),
    }))
    .reverse()
    .sort((first, second) => second.score - first.score || second.timeMs - first.timeMs)
    .map(({ summary }) => summary);
}
