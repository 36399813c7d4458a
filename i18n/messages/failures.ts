import { defineCatalog } from '../catalog';

export const failureMessages = defineCatalog({
  en: {
    databaseTitle: 'Could not open your data',
    databaseHint:
      'Nothing was deleted. Free some storage and retry. If this keeps happening, share the database file to keep a copy, and do not uninstall the app.',
    shareDatabase: 'Share database file',
    renderTitle: 'Something went wrong',
    renderHint: 'Your saved documents are safe. Reopen Inkslip to continue.',
    reopenApp: 'Reopen Inkslip',
    missingTitle: 'Nothing here',
    missingHint: 'It may have been deleted.',
    goToDocuments: 'Go to Documents',
  },
  'pt-BR': {
    databaseTitle: 'Não foi possível abrir seus dados',
    databaseHint:
      'Nada foi apagado. Libere espaço e tente de novo. Se continuar, envie o arquivo de dados para guardar uma cópia e não desinstale o app.',
    shareDatabase: 'Enviar arquivo de dados',
    renderTitle: 'Algo deu errado',
    renderHint: 'Seus documentos salvos estão seguros. Reabra o Inkslip para continuar.',
    reopenApp: 'Reabrir o Inkslip',
    missingTitle: 'Nada por aqui',
    missingHint: 'Pode ter sido excluído.',
    goToDocuments: 'Ir para Documentos',
  },
  es: {
    databaseTitle: 'No se pudieron abrir tus datos',
    databaseHint:
      'No se ha borrado nada. Libera espacio y reinténtalo. Si sigue pasando, envía el archivo de datos para guardar una copia y no desinstales la app.',
    shareDatabase: 'Enviar archivo de datos',
    renderTitle: 'Algo salió mal',
    renderHint: 'Tus documentos guardados están a salvo. Vuelve a abrir Inkslip para continuar.',
    reopenApp: 'Volver a abrir Inkslip',
    missingTitle: 'Aquí no hay nada',
    missingHint: 'Puede que se haya eliminado.',
    goToDocuments: 'Ir a Documentos',
  },
});
