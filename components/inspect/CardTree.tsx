import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '@/components/base/LinkButton';
import { useTheme } from '@/contexts/ThemeContext';
import { type Card, getKindLabel, hasProblem } from '@/engine';
import { type CardLocation, getChildLocation, openCard } from '@/hooks/inspect/cardLocation';
import { compact } from '@/utils/compact';
import { SPACING } from '@/utils/theme';
import { CardRow } from './CardRow';

type CardTreeProps = { card: Card; location: CardLocation; depth: number; parent?: Card };

const MAX_INDENTED_DEPTH = 3;
const INITIAL_CHILD_COUNT = 6;
const CHILD_PAGE_SIZE = 30;

/** Picks `count` children to show, in their own order. Those with a warning or an error are picked first. */
function selectVisibleIndexes(children: Card[], count: number): number[] {
  const problemFlags = children.map(hasProblem);
  return [...children.keys()]
    .sort((left, right) => Number(problemFlags[right]) - Number(problemFlags[left]) || left - right)
    .slice(0, count)
    .sort((left, right) => left - right);
}

function countInitialChildren(children: Card[]): number {
  const count = Math.max(INITIAL_CHILD_COUNT, Math.min(children.filter(hasProblem).length, CHILD_PAGE_SIZE));
  // "Show 1 more" would take as much room as the card that it hides.
  return children.length === count + 1 ? children.length : count;
}

/** Says where a value came from. Where the indentation no longer shows the parent, it names that too. */
function createCaption({ card, depth, parent }: CardTreeProps): string {
  return compact([
    parent && depth > MAX_INDENTED_DEPTH && `in ${getKindLabel(parent.kind)}`,
    card.origin?.toLowerCase() !== getKindLabel(card.kind).toLowerCase() && card.origin,
    card.occurrenceCount > 1 && `${card.occurrenceCount} times`,
  ]).join(' · ');
}

/** The cards nested in `card`, which is at `depth`. */
export function ChildCards({ card, location, depth }: CardTreeProps): ReactElement {
  const { colors } = useTheme();
  const [visibleCount, setVisibleCount] = useState(() => countInitialChildren(card.children));
  const nextPageSize = Math.min(card.children.length - visibleCount, CHILD_PAGE_SIZE);
  const indentation = depth < MAX_INDENTED_DEPTH && [styles.indented, { borderLeftColor: colors.inactive }];
  return (
    <>
      {selectVisibleIndexes(card.children, visibleCount).map((index) => {
        const child = card.children[index];
        return (
          child && (
            <View key={index} style={[styles.child, indentation]}>
              <CardTree
                card={child}
                location={getChildLocation(location, index)}
                depth={depth + 1}
                parent={card}
              />
            </View>
          )
        );
      })}
      {nextPageSize > 0 && (
        <LinkButton
          label={`Show ${nextPageSize} more`}
          size="value"
          onPress={() => setVisibleCount(visibleCount + nextPageSize)}
        />
      )}
    </>
  );
}

/** A card with all its layers open in place. A top-level card has `depth` 0. */
export function CardTree(props: CardTreeProps): ReactElement {
  const { card, location, depth } = props;
  return (
    <>
      <CardRow
        card={card}
        isTopLevel={depth === 0}
        caption={createCaption(props)}
        onPress={() => openCard(location)}
      />
      <ChildCards card={card} location={location} depth={depth} />
    </>
  );
}

const styles = StyleSheet.create({
  child: { marginTop: 10 },
  indented: { marginLeft: 2, paddingLeft: SPACING.medium - 2, borderLeftWidth: 1 },
});
