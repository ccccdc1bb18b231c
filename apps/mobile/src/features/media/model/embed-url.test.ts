import { getEmbedUrl } from './embed-url';

it.each([
  'https://youtu.be/AAAAAAAAAAA',
  'https://www.youtube.com/watch?t=5&v=AAAAAAAAAAA',
  'https://youtube.com/shorts/AAAAAAAAAAA',
])('embeds %s', (url) => {
  expect(getEmbedUrl(url)).toContain('youtube-nocookie.com/embed/AAAAAAAAAAA?');
});

it.each([
  'https://youtube.com.example.org/watch?v=AAAAAAAAAAA',
  'https://www.youtube.com/@channel',
])('does not embed %s', (url) => {
  expect(getEmbedUrl(url)).toBeUndefined();
});
