import { defineCatalog } from '../catalog';

interface ReminderParameters {
  number: string;
  amount: string;
  date: string;
}

export const reminderMessages = defineCatalog({
  en: {
    title: 'Send a reminder',
    message: 'Message',
    email: 'Email',
    otherApp: 'Other app',
    greeting: (name: string) => `Hello ${name},`,
    quoteWaiting: ({ number, amount, date }: ReminderParameters) =>
      `Have you had a chance to look at quote ${number} for ${amount}? It is valid until ${date}. I’m happy to answer any questions.`,
    invoiceDue: ({ number, amount, date }: ReminderParameters) =>
      `A friendly reminder that invoice ${number} has a balance of ${amount}, due on ${date}.`,
    invoiceOverdue: ({ number, amount, date }: ReminderParameters) =>
      `A friendly reminder that invoice ${number} has a balance of ${amount}, which was due on ${date}. If you have already paid, please disregard this message.`,
    closing: 'Thank you,',
  },
  'pt-BR': {
    title: 'Enviar lembrete',
    message: 'Mensagem',
    email: 'E-mail',
    otherApp: 'Outro app',
    greeting: (name) => `Olá, ${name}!`,
    quoteWaiting: ({ number, amount, date }) =>
      `Conseguiu ver o orçamento ${number}, de ${amount}? Ele vale até ${date}. Fico à disposição para qualquer dúvida.`,
    invoiceDue: ({ number, amount, date }) =>
      `Passando para lembrar que a fatura ${number} tem saldo de ${amount}, com vencimento em ${date}.`,
    invoiceOverdue: ({ number, amount, date }) =>
      `Passando para lembrar que a fatura ${number} tem saldo de ${amount} e venceu em ${date}. Se você já pagou, por favor desconsidere esta mensagem.`,
    closing: 'Agradeço desde já,',
  },
  es: {
    title: 'Enviar recordatorio',
    message: 'Mensaje',
    email: 'Correo',
    otherApp: 'Otra app',
    greeting: (name) => `Hola, ${name}:`,
    quoteWaiting: ({ number, amount, date }) =>
      `¿Ha podido revisar el presupuesto ${number}, de ${amount}? Es válido hasta el ${date}. Quedo a su disposición para cualquier duda.`,
    invoiceDue: ({ number, amount, date }) =>
      `Le recuerdo que la factura ${number} tiene un saldo de ${amount}, con vencimiento el ${date}.`,
    invoiceOverdue: ({ number, amount, date }) =>
      `Le recuerdo que la factura ${number} tiene un saldo de ${amount} y venció el ${date}. Si ya la ha pagado, por favor ignore este mensaje.`,
    closing: 'Muchas gracias,',
  },
});
