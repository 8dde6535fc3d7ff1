import type { ReactElement } from 'react';
import type { AppTextProps } from '../../components/AppText';
import { MarkedText } from '../../components/MarkedText';
import { findHits } from '../../model/search';

interface Props extends Pick<AppTextProps, 'variant' | 'color'> {
  text: string;
  search: string;
}

export function MarkedLine({ text, search, ...look }: Props): ReactElement {
  const hits = search ? findHits(text, search) : [];
  return <MarkedText {...look} text={text} hits={hits} numberOfLines={1} />;
}
