const YOUTUBE_VIDEO_URL =
  /^https:\/\/(?:youtu\.be\/|(?:www\.|m\.)?youtube\.com\/(?:watch\?(?:[^#]*&)?v=|embed\/|shorts\/|live\/))([\w-]{11})(?![\w-])/;

/** The cookie-free player for a YouTube video, or undefined for any other URL. */
export function getEmbedUrl(videoUrl: string): string | undefined {
  const videoId = YOUTUBE_VIDEO_URL.exec(videoUrl)?.[1];
  return videoId && `https://www.youtube-nocookie.com/embed/${videoId}?playsinline=1&rel=0`;
}
