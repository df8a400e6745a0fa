/** Resolves once the first frame can be drawn. */
export function loadVideo(url: string): Promise<HTMLVideoElement> {
  const video = Object.assign(document.createElement('video'), { muted: true, src: url });
  return new Promise((resolve, reject) => {
    video.addEventListener('loadeddata', () => (video.currentTime = 0));
    video.addEventListener('seeked', () => resolve(video));
    video.addEventListener('error', () => reject(new Error(`The browser cannot decode ${url}.`)));
  });
}
