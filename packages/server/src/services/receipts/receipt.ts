// The content of a receipt, as printable text, independent of its layout.
import type { Coordinate } from '@evenfare/shared/contract/places';

export interface ReceiptLine {
  label: string;
  detail?: string;
  amount: string;
}

export interface ReceiptTable {
  heading: string;
  lines: ReceiptLine[];
  total: ReceiptLine;
}

export interface ReceiptParty {
  heading: string;
  name: string;
  details: string[];
}

export interface ReceiptWaypoint {
  kind: 'pickup' | 'stop' | 'destination';
  caption: string;
  address: string;
  coordinate: Coordinate;
}

export interface Receipt {
  number: string;
  isoDate: string;
  date: string;
  description: string;
  amountPaid: string;
  status: string;
  parties: ReceiptParty[];
  memo: string | null;
  waypoints: ReceiptWaypoint[];
  route: Coordinate[];
  tables: ReceiptTable[];
  footnotes: string[];
}
