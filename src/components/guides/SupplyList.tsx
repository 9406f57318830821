import type { ReactElement } from 'react';
import { ProductIllustration } from '@/components/illustrations';
import { Card, ListGroup, ListRow, SectionCaption } from '@/components/ui';
import { tailorSteps, tailorText, type TailoringContext } from '@/domain/content/tailoring';
import { formatAmount } from '@/domain/format/units';
import type { Guide } from '@/domain/types';
import { TextList } from './TextList';

interface SupplyListProps {
  guide: Guide;
  context: TailoringContext;
}

/** The products that the guide's steps add, in this tub's amounts, followed by its other supplies. */
export function SupplyList({ guide, context }: SupplyListProps): ReactElement {
  const doses = tailorSteps(guide.steps, context).flatMap((step) => step.dose ?? []);
  return (
    <>
      <SectionCaption>Have ready</SectionCaption>
      {doses.length > 0 && (
        <ListGroup>
          {doses.map(({ product, amount }, index) => (
            <ListRow
              key={index}
              leading={<ProductIllustration kind={product.kind} height={44} />}
              title={product.name}
              subtitle={formatAmount(amount, product.doseUnit, context.units)}
            />
          ))}
        </ListGroup>
      )}
      <Card>
        <TextList items={guide.supplies.map((supply) => tailorText(supply, context))} />
      </Card>
    </>
  );
}
