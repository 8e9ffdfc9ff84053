import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useApp';
import { brand } from '../../theme/colors';
import { LinkRow } from './IconRow';
import { Section } from './Section';

export function HomePicker({ title }: { title: string }): ReactNode {
  const { discovery, rooms } = useStores();
  const homes = useStore(discovery, (state) => state.homes);
  const openId = useStore(rooms, ({ listing }) => listing?.home.id);
  const primaryFirst = [...homes].sort((a, b) => Number(b.isPrimary) - Number(a.isPrimary));

  return (
    <Section title={title}>
      {primaryFirst.map(({ id, name }) => (
        <LinkRow
          key={id}
          icon="home"
          color={brand.amber}
          title={name}
          chosen={openId ? id === openId : undefined}
          onPress={() => discovery.chooseHome(id)}
        />
      ))}
    </Section>
  );
}
