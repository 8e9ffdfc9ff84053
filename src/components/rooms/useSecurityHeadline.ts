import { useStore } from 'zustand';
import { summarize, type SecuritySummary } from '../../domain/security';
import { useStores } from '../../hooks/useApp';
import { useIsConnected } from '../../hooks/useEnvironment';
import { securityTexts } from '../../i18n/status';
import { brand } from '../../theme/colors';
import type { IconName } from '../common/Icon';

interface Look {
  icon: IconName;
  color: string;
}

const LOOKS: Record<SecuritySummary['level'], Look> = {
  hazard: { icon: 'warning', color: brand.onNavyRed },
  concern: { icon: 'alert-circle', color: brand.onNavyAmber },
  checking: { icon: 'ellipsis-horizontal-circle', color: brand.onNavyQuiet },
  secure: { icon: 'shield-checkmark', color: brand.teal },
  noLocks: { icon: 'shield-outline', color: brand.onNavyQuiet },
  disconnected: { icon: 'help-circle', color: brand.onNavyQuiet },
};

/** The security summary, as a navy header shows it. */
export function useSecurityHeadline(): Look & { texts: string[] } {
  const counts = useStore(useStores().status, ({ security }) => security);
  const summary = summarize(counts, useIsConnected());
  return { ...LOOKS[summary.level], texts: securityTexts(summary) };
}
