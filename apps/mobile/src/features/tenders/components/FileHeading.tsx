import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import InfoIcon from 'lucide-react-native/icons/info';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { IconTile } from '../../../components/ui/IconTile';
import { layoutStyles, Row } from '../../../components/ui/Layout';
import { useTheme } from '../../../theme/theme';
import { useTenderText } from '../messages';
import type { DownloadMark } from '../model/download-mark';

const MARKS = {
  downloaded: { tone: 'primary', icon: CircleCheckIcon },
  replaced: { tone: 'warning', icon: TriangleAlertIcon },
  withdrawn: { tone: 'neutral', icon: InfoIcon },
} as const;

interface FileHeadingProps {
  name: string;
  details: string;
  mark: DownloadMark | undefined;
}

export function FileHeading({ name, details, mark }: FileHeadingProps): ReactElement {
  const t = useTenderText();
  const { isLargeText } = useTheme();
  return (
    <Row accessible gap="md" style={layoutStyles.alignTop}>
      {!isLargeText && <IconTile icon={FileTextIcon} />}
      <View style={layoutStyles.fill}>
        <AppText variant="label">{name}</AppText>
        <AppText variant="caption" colour="textMuted">
          {details}
        </AppText>
        {mark && <Badge {...MARKS[mark]} label={t(mark)} />}
      </View>
    </Row>
  );
}
