/** Whether 3/4 is 3 April or March 4. */
export type DateOrder = 'dayFirst' | 'monthFirst';
