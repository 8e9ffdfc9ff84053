export const LINK_PREFIX = 'roomfold://';

export type Link =
  | { to: 'rooms' | 'favorites' | 'security' }
  | { to: 'control'; id: string }
  | { to: 'scene'; id: string; key: string | null };

export function formatLink(link: Link): string {
  const id = 'id' in link ? `/${encodeURIComponent(link.id)}` : '';
  const key = link.to === 'scene' && link.key ? `?key=${encodeURIComponent(link.key)}` : '';
  return `${LINK_PREFIX}${link.to}${id}${key}`;
}

/** Null when the link is malformed. */
export function parseLink(text: string): Link | null {
  try {
    const url = new URL(text);
    const to = url.hostname || 'rooms';
    const [id, ...extra] = url.pathname.split('/').filter(Boolean).map(decodeURIComponent);
    if (extra.length > 0) return null;
    if (!id) return to === 'rooms' || to === 'favorites' || to === 'security' ? { to } : null;
    if (to === 'scene') return { to, id, key: url.searchParams.get('key') };
    return to === 'control' ? { to, id } : null;
  } catch {
    return null;
  }
}
