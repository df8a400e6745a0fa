import * as v from 'valibot';

const STORAGE_KEY = 'previewOptions';

const optionsSchema = v.object({
  notebook: v.optional(v.picklist(['sample', 'empty', 'medium', 'large', 'corrupt']), 'sample'),
  /** Comma-separated: location, camera, microphone, library. */
  deny: v.optional(v.string(), ''),
  fix: v.optional(v.picklist(['good', 'poor', 'none', 'off', 'approximate']), 'good'),
  network: v.optional(v.picklist(['simulated', 'offline', 'slow']), 'simulated'),
});

export type PreviewOptions = v.InferOutput<typeof optionsSchema>;

/** The router rewrites the URL, so the query parameters are remembered for the browser tab. */
export function readPreviewOptions(): PreviewOptions {
  const options = v.parse(optionsSchema, {
    ...JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'),
    ...Object.fromEntries(new URLSearchParams(location.search)),
  });
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(options));
  return options;
}
