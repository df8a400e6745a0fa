/** A `ReportProgress` that never cancels its task. */
export async function ignoreProgress() {}
