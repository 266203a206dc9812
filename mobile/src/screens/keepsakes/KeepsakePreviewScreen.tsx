import type { ReactNode } from 'react';
import { KeepsakePreview } from '../../components/keepsakes/KeepsakePreview';
import type { ScreenProps } from '../../navigation/routes';

export function KeepsakePreviewScreen({ route }: ScreenProps<'KeepsakePreview'>): ReactNode {
  return <KeepsakePreview content={route.params.content} />;
}
