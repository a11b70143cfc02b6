import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/layout/ScreenLayout';

export default function ProScreen(): ReactElement {
  return <ScreenLayout title="Pro" />;
}
