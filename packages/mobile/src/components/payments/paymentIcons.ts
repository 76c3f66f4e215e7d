import CreditCard from 'lucide-react-native/icons/credit-card';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';

export const ICONS_BY_PAYMENT_KIND = {
  card: CreditCard,
  wallet: SmartphoneNfc,
};
