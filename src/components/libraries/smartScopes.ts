import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import Inbox from 'lucide-react-native/icons/inbox';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ScopeCounts } from '@/catalog/types';
import type { ColorName } from '@/theme';

export type SmartScopeKind = keyof ScopeCounts;

export const SMART_SCOPES: Record<
  SmartScopeKind,
  { title: string; icon: LucideIcon; color: ColorName }
> = {
  all: { title: 'All items', icon: LayoutGrid, color: 'accent' },
  favorites: { title: 'Favorites', icon: Heart, color: 'favorite' },
  missing: { title: 'Missing files', icon: TriangleAlert, color: 'warning' },
  unfiled: { title: 'Unfiled', icon: Inbox, color: 'secondaryText' },
};

/** Unfiled is listed only while it has items. */
export function listSmartScopeKinds(counts: ScopeCounts): SmartScopeKind[] {
  return counts.unfiled > 0
    ? ['all', 'favorites', 'missing', 'unfiled']
    : ['all', 'favorites', 'missing'];
}
