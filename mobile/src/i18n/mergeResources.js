/** Joins a language's files by their top-level sections, so that each file can add to `errors`, `limits` and `validation`. */
export function mergeResources(resources) {
  const merged = {};
  for (const [sectionName, section] of resources.flatMap(Object.entries))
    merged[sectionName] = { ...merged[sectionName], ...section };
  return merged;
}
