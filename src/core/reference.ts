export interface Reference {
  /** The reference with its address shortened to the host. */
  text: string;
  url?: string;
}

// No "@" in the host: "https://archive.example@elsewhere.example" would show the wrong one.
const WEB_ADDRESS = /(?:^|\s)(https?:\/\/(?:www\.)?([^\s/?#@\\]+)(?:[/?#]\S*?)?)(?=[,;]?(?:\s|$))/i;

/** Finds the http or https address in a fact's reference. Anything else stays text. */
export function readReference(reference: string): Reference {
  const [, url, host] = WEB_ADDRESS.exec(reference) ?? [];
  return url && host ? { text: reference.replace(url, () => host), url } : { text: reference };
}
