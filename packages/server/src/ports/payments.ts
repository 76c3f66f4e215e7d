// The payment interface that an operator implements.
export type PaymentProvider = object;
