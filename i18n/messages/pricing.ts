import { defineCatalog } from '../catalog';

export const pricingMessages = defineCatalog({
  en: {
    taxRates: 'Tax rates',
    taxEmptyTitle: 'No tax rates',
    taxEmptyHint: 'Add one if you charge VAT or sales tax. Until then, your documents show no tax.',
    addRate: 'Add tax rate',
    editRate: 'Edit tax rate',
    rateName: 'Tax name',
    rateNamePlaceholder: 'VAT',
    ratePercent: 'Rate (%)',
    isDefault: 'Default',
    useAsDefault: 'Use on new items',
    pricesIncludeTax: 'My prices include tax',
    pricesExcludeTax: 'Add tax on top of my prices',
    taxHint: 'Saved documents keep the rates they were saved with.',
    priceList: 'Price list',
    priceListEmptyTitle: 'No saved items yet',
    priceListHint:
      'Items from your documents are remembered here. Changing them never changes a saved document.',
  },
  'pt-BR': {
    taxRates: 'Impostos',
    taxEmptyTitle: 'Nenhum imposto',
    taxEmptyHint:
      'Adicione um se você destaca ISS ou outro imposto. Até lá, seus documentos não mostram impostos.',
    addRate: 'Adicionar imposto',
    editRate: 'Editar imposto',
    rateName: 'Nome do imposto',
    rateNamePlaceholder: 'ISS',
    ratePercent: 'Alíquota (%)',
    isDefault: 'Padrão',
    useAsDefault: 'Usar em novos itens',
    pricesIncludeTax: 'Meus preços já incluem o imposto',
    pricesExcludeTax: 'Somar o imposto aos meus preços',
    taxHint: 'Os documentos salvos mantêm as alíquotas que tinham.',
    priceList: 'Tabela de preços',
    priceListEmptyTitle: 'Nenhum item salvo ainda',
    priceListHint:
      'Os itens dos seus documentos ficam guardados aqui. Alterá-los nunca muda um documento salvo.',
  },
  es: {
    taxRates: 'Impuestos',
    taxEmptyTitle: 'Sin impuestos',
    taxEmptyHint:
      'Añade uno si cobras IVA u otro impuesto. Hasta entonces, tus documentos no muestran impuestos.',
    addRate: 'Añadir impuesto',
    editRate: 'Editar impuesto',
    rateName: 'Nombre del impuesto',
    rateNamePlaceholder: 'IVA',
    ratePercent: 'Tipo (%)',
    isDefault: 'Predeterminado',
    useAsDefault: 'Usar en conceptos nuevos',
    pricesIncludeTax: 'Mis precios incluyen el impuesto',
    pricesExcludeTax: 'Sumar el impuesto a mis precios',
    taxHint: 'Los documentos guardados conservan los tipos que tenían.',
    priceList: 'Lista de precios',
    priceListEmptyTitle: 'Aún no hay conceptos',
    priceListHint:
      'Los conceptos de tus documentos se guardan aquí. Cambiarlos nunca cambia un documento guardado.',
  },
});
