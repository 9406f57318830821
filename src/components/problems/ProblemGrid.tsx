import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from '@/components/illustrations';
import { AppText, Card, Column, Row } from '@/components/ui';
import type { ProblemGuide } from '@/domain/types';
import { useContent } from '@/hooks/useAccount';
import { SPACING } from '@/theme/metrics';

const ILLUSTRATION_HEIGHT = 72;

interface ProblemTileProps {
  problem: ProblemGuide;
  /** A tile that has a row to itself puts its text beside the illustration. */
  isWide: boolean;
}

function ProblemTile({ problem, isWide }: ProblemTileProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('Problem', { problemId: problem.id })}
      accessibilityLabel={`${problem.title}, ${problem.summary}`}
      style={[styles.tile, isWide && styles.wideTile]}
    >
      <Illustration name={problem.illustration} height={ILLUSTRATION_HEIGHT} />
      <Column fill={isWide}>
        <AppText variant="bodyStrong">{problem.title}</AppText>
        <AppText variant="small" color="secondary">
          {problem.summary}
        </AppText>
      </Column>
    </Card>
  );
}

/** Every problem as an illustrated tile, two to a row. */
export function ProblemGrid(): ReactElement {
  const { problemGuides } = useContent();
  return (
    <Row wrap align="stretch">
      {problemGuides.map((problem, index) => (
        <ProblemTile
          key={problem.id}
          problem={problem}
          isWide={index === problemGuides.length - 1 && index % 2 === 0}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1, gap: SPACING.sm },
  wideTile: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
});
