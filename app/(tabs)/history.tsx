import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/layout/ScreenLayout';

export default function HistoryScreen(): ReactElement {
  return <ScreenLayout title="History" isTab />;
}
