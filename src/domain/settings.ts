export const NAV_STYLES = ['carousel', 'wheel', 'sideButtons'] as const;
export const SEARCH_FILTERS = ['all', 'active', 'favorites', 'offline'] as const;

export type NavStyle = (typeof NAV_STYLES)[number];
export type SearchFilter = (typeof SEARCH_FILTERS)[number];

export interface Settings {
  navStyle: NavStyle;
  showRoomNames: boolean;
  panelExpanded: boolean;
  selectedHomeId: string | null;
  searchFilter: SearchFilter;
  /** Asking HomeKit anything shows its prompt, so the app must remember that it has asked. */
  accessRequested: boolean;
  lastRoomId: string | null;
  /** Proves that a scene link came from this install's own widget. */
  linkKey: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  navStyle: 'carousel',
  showRoomNames: true,
  panelExpanded: false,
  selectedHomeId: null,
  searchFilter: 'all',
  accessRequested: false,
  lastRoomId: null,
  linkKey: null,
};

export interface Entitlement {
  proUnlocked: boolean;
  verifiedAt: string | null;
  transactionId: string | null;
}

export const NO_ENTITLEMENT: Entitlement = {
  proUnlocked: false,
  verifiedAt: null,
  transactionId: null,
};
