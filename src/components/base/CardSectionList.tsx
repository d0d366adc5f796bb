import type { ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from './AppText';
import { CardRow } from './Card';
import { Note } from './Note';
import { LIST_PROPS, pageStyles } from './ScrollPage';
import { SectionLabel } from './SectionLabel';

interface CardSection {
  title: string;
  /** Each element needs a key. Only those near the viewport are rendered. */
  rows: ReactElement[];
  /** Shown when there are no rows. Without it, an empty section is left out. */
  emptyText?: string;
}

interface CardSectionListProps {
  sections: CardSection[];
  note: string;
  /** Scrolls above the sections. */
  children: ReactElement;
}

function listRows({ rows, emptyText }: CardSection): ReactElement[] {
  if (rows.length > 0 || emptyText === undefined) return rows;
  return [
    <AppText key="empty" color="textSecondary" style={styles.emptyRow}>
      {emptyText}
    </AppText>,
  ];
}

/** A virtualised page of titled cards. */
export function CardSectionList({ sections, note, children }: CardSectionListProps): ReactElement {
  const listSections = sections
    .map((section) => ({ key: section.title, data: listRows(section) }))
    .filter(({ data }) => data.length > 0);
  return (
    <SectionList
      {...LIST_PROPS}
      initialNumToRender={16}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={pageStyles.rows}
      sections={listSections}
      renderSectionHeader={({ section }) => <SectionLabel isAboveCard>{section.key}</SectionLabel>}
      renderItem={({ item, index, section }) => (
        <CardRow index={index} rowCount={section.data.length}>
          {item}
        </CardRow>
      )}
      ListHeaderComponent={children}
      ListFooterComponent={<Note>{note}</Note>}
      ListFooterComponentStyle={styles.note}
    />
  );
}

const styles = StyleSheet.create({
  emptyRow: { padding: SPACING.lg },
  note: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.md },
});
