import { useEffect, type ReactNode } from 'react';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { installFirstPack } from '../../stores/packStore';

export function FirstRunScreen(): ReactNode {
  useEffect(() => void installFirstPack(), []);
  return <LanguageSwitch />;
}
