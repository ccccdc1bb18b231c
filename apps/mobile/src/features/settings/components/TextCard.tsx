import type { ReactElement } from 'react';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';

export function TextCard({
  title,
  paragraphs,
}: {
  title: string;
  paragraphs: string[];
}): ReactElement {
  return (
    <Card>
      <AppText variant="card" headingLevel={2}>
        {title}
      </AppText>
      {paragraphs.map((paragraph, index) => (
        <AppText key={index} variant="bodySmall" colour="textMuted" align="natural">
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}
