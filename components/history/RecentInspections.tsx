import type { ReactElement } from 'react';
import { EmptyState } from '@/components/base/EmptyState';

export function RecentInspections(): ReactElement {
  return <EmptyState message="Nothing inspected yet — paste or scan something." />;
}
