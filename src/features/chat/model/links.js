import { tokenize } from 'linkifyjs';

/**
 * Splits `text` into runs. Only web addresses get a `url`, so that a message
 * cannot launch another app's scheme.
 * @returns {{ text: string, url: string | null }[]}
 */
export function splitLinks(text) {
  const runs = [];
  for (const token of tokenize(text)) {
    const href = token.t === 'url' ? token.toHref('https') : '';
    const url = /^https?:\/\//i.test(href) ? href : null;
    const previous = runs[runs.length - 1];
    if (url === null && previous?.url === null) {
      previous.text += token.toString();
    } else {
      runs.push({ text: token.toString(), url });
    }
  }
  return runs;
}

/** The host that `url` really opens: `https://a.example@b.example/` gives `b.example`. */
export function getHostName(url) {
  const authority = url.split(/[/\\?#]/)[2];
  return authority
    .split('@')
    .pop()
    .replace(/^www\./, '');
}
