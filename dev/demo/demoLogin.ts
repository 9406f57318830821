export const DEMO_LOGIN = { email: 'demo@evenwater.example', password: 'demo-hot-tub' };
