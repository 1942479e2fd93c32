import { Icon, Row, Text, type IconName } from '../../common';

export function IconLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="md" align="flex-start">
      <Icon name={icon} color="accentText" />
      <Text fill>{text}</Text>
    </Row>
  );
}
