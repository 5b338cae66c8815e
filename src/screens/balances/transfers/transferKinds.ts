import type {TonedIcon} from '../../../components/IconCircle';
import type {TransferKind} from '../../../domain/transfer';

export const TRANSFER_KIND_DISPLAYS: Record<
  TransferKind,
  {label: string; icon: TonedIcon}
> = {
  TOP_UP: {label: 'Top up a wallet', icon: {icon: 'add-card', tone: 'accent'}},
  WITHDRAWAL: {
    label: 'Withdraw to cash',
    icon: {icon: 'payments', tone: 'teal'},
  },
  OWNER_DEPOSIT: {
    label: 'Add my money',
    icon: {icon: 'login', tone: 'success'},
  },
  OWNER_WITHDRAWAL: {
    label: 'Take money out',
    icon: {icon: 'logout', tone: 'warning'},
  },
};
