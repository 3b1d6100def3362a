import { useTheme } from '../../../constants/theme';
import { useServices } from '../../../services/ServicesContext';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

export function PremiumGradient({ style, children }) {
  const { Gradient } = useServices();
  const { gradients } = useTheme();

  return (
    <Gradient colors={gradients.premium} start={START} end={END} style={style}>
      {children}
    </Gradient>
  );
}
