export const DEVICE_KIND: 'phone' | 'computer' = 'phone';
