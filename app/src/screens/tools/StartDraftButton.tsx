import Sparkles from 'lucide-react-native/icons/sparkles';
import { Button } from '@/components/Button';
import { Failure } from '@/components/Notice';
import { useGuard } from '@/services/access';

type Props = {
  label: string;
  starting: { isPending: boolean; error: Error | null };
  /** A form error that may have scrolled out of view. */
  problem?: { message?: string };
  onPress: () => void;
};

/** A tool's main button. Offline or read-only, it says why it cannot run. */
export function StartDraftButton({ label, starting, problem, onPress }: Props) {
  const { guard, unavailable } = useGuard();
  return (
    <>
      <Failure error={problem ?? starting.error} />
      <Button
        icon={Sparkles}
        label={label}
        busy={starting.isPending}
        unavailable={unavailable}
        onPress={guard(onPress)}
      />
    </>
  );
}
