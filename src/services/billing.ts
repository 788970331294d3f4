import type { ProductId, Purchase } from '@domain/api';

export interface Plan {
  productId: ProductId;
  /** As the store formats it for this user, like "$3.99". */
  price: string;
}

/** A store's billing. A failure rejects. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(productId: ProductId): Promise<Purchase | 'cancelled'>;
  /** Asks the store for an earlier purchase; it may prompt the user. */
  restore(): Promise<Purchase | null>;
  /** The present state of this device's purchase, without a prompt. */
  getStatus(): Promise<Purchase | null>;
}
