/** Folds case, spacing and common punctuation, so that "DBMS Lab" and "dbms-lab" compare equal. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.,:;_()/-]+/g, '')
}

/** "1 class", "3 classes". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`
}

export function formatClassCount(count: number): string {
  return formatCount(count, 'class', 'classes')
}

/** Joins the parts that are present: "LH-204 · 10:00–11:00". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ')
}
