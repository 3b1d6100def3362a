import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from './Text';

export function ErrorText({ children, ...props }) {
  useAnnouncement(children);
  if (!children) {
    return null;
  }
  return (
    <Text role="alert" variant="small" color="danger" {...props}>
      {children}
    </Text>
  );
}
