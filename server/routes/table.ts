import { getOverview } from '../operations/accounts/overview';
import { changePassword, requestPasswordReset, resetPassword } from '../operations/accounts/passwordChanges';
import { changeLanguage, getAlerts, setAlert } from '../operations/accounts/personalSettings';
import { signIn, signOut } from '../operations/accounts/sessions';
import { resendSignUpCode, signUp, verifySignUp } from '../operations/accounts/signUp';
import {
  acceptInvitation,
  getTeam,
  inviteTeamMember,
  removeTeamMember,
  revokeInvitation,
} from '../operations/accounts/team';
import { listActivity } from '../operations/activityLog';
import { acceptBookingAllergens } from '../operations/bookings/allergyGuard';
import {
  bookWeek,
  cancelBooking,
  changeBooking,
  createBooking,
  listBookings,
} from '../operations/bookings/familyBookings';
import { refundBooking } from '../operations/bookings/refunds';
import {
  getCounterTotals,
  getKitchenList,
  scanCode,
  searchCounterMeals,
  serveBooking,
  undoServe,
} from '../operations/canteen/counter';
import { chargeSale, listSales, voidSale } from '../operations/canteen/till';
import { closeService, previewClosure, reopenService } from '../operations/menus/closures';
import { createHoliday, listHolidays, removeHoliday } from '../operations/menus/holidays';
import { saveMenuDay } from '../operations/menus/menuEditing';
import { copyMenus, publishMenus } from '../operations/menus/menuPlanning';
import { listMenus, searchDishes } from '../operations/menus/menuReading';
import { adjustBalance, transferBalance } from '../operations/money/adjustments';
import { receivePaymentNotification, receivePaymentReturn } from '../operations/money/checkoutCallbacks';
import { getPayment, startTopUp } from '../operations/money/topUps';
import { getWallet } from '../operations/money/wallet';
import { getImportTemplate } from '../operations/office/importSupport';
import { exportLedger } from '../operations/office/ledgerExport';
import { importMenus } from '../operations/office/menuImport';
import { getReport, listTopUps } from '../operations/office/report';
import { importRoster } from '../operations/office/rosterImport';
import {
  dismissPaymentProblem,
  getHealth,
  getOfficeStatus,
  recheckPayment,
  resolveMailProblem,
} from '../operations/office/status';
import { blockCard, linkCard, replaceCard, unblockCard } from '../operations/people/cards';
import { exportPersonalData } from '../operations/people/dataExport';
import { erasePerson, getClosureRequest, setClosureRequest } from '../operations/people/erasure';
import { grantFreeMeals, revokeFreeMeals } from '../operations/people/freeMeals';
import { issueLinkCode, linkChild, revokeGuardian, unlinkChild } from '../operations/people/guardians';
import { claimRosterRecord, joinRecords } from '../operations/people/merging';
import { editPerson, getPersonPage, searchPeople } from '../operations/people/people';
import { changePreferences, getPreferences } from '../operations/people/preferences';
import { addPupil, issueLetters, listClasses, removePupilLogin } from '../operations/people/roster';
import {
  countUnreadSupport,
  getSupportPhoto,
  listSupportMessages,
  listSupportThreads,
  markSupportRead,
  sendSupportMessage,
} from '../operations/support';

import { wrapRead, wrapWrite, type HandlerTable } from './handlers';

/** An unwrapped operation needs more than the database, such as the provider, and opens its own transactions. */
export const HANDLERS: HandlerTable = {
  createBooking: wrapWrite(createBooking),
  bookWeek: wrapWrite(bookWeek),
  cancelBooking: wrapWrite(cancelBooking),
  changeBooking: wrapWrite(changeBooking),
  acceptBookingAllergens: wrapWrite(acceptBookingAllergens),
  refundBooking: wrapWrite(refundBooking),
  listBookings: wrapRead(listBookings),

  listMenus: wrapRead(listMenus),
  saveMenuDay: wrapWrite(saveMenuDay),
  copyMenus: wrapWrite(copyMenus),
  publishMenus: wrapWrite(publishMenus),
  searchDishes: wrapRead(searchDishes),

  getHealth,
  getOverview: wrapRead(getOverview),

  getWallet: wrapRead(getWallet),
  startTopUp,
  getPayment: wrapRead(getPayment),
  receivePaymentNotification,
  receivePaymentReturn,
  adjustBalance: wrapWrite(adjustBalance),
  transferBalance: wrapWrite(transferBalance),

  scanCode: wrapWrite(scanCode),
  serveBooking: wrapWrite(serveBooking),
  undoServe: wrapWrite(undoServe),
  searchCounterMeals: wrapRead(searchCounterMeals),
  getCounterTotals: wrapRead(getCounterTotals),
  getKitchenList: wrapRead(getKitchenList),
  chargeSale: wrapWrite(chargeSale),
  voidSale: wrapWrite(voidSale),
  listSales: wrapRead(listSales),

  signIn,
  signUp,
  verifySignUp,
  resendSignUpCode,
  requestPasswordReset,
  resetPassword,
  acceptInvitation,
  changePassword,
  signOut: wrapWrite(signOut),

  listSupportMessages: wrapRead(listSupportMessages),
  sendSupportMessage,
  markSupportRead: wrapWrite(markSupportRead),
  countUnreadSupport: wrapRead(countUnreadSupport),
  listSupportThreads: wrapRead(listSupportThreads),
  getSupportPhoto,

  getPreferences: wrapRead(getPreferences),
  changePreferences: wrapWrite(changePreferences),
  changeLanguage: wrapWrite(changeLanguage),
  getAlerts: wrapRead(getAlerts),
  setAlert: wrapWrite(setAlert),

  linkChild,
  unlinkChild: wrapWrite(unlinkChild),
  issueLinkCode: wrapWrite(issueLinkCode),
  revokeGuardian: wrapWrite(revokeGuardian),

  linkCard,
  blockCard: wrapWrite(blockCard),
  unblockCard: wrapWrite(unblockCard),
  replaceCard: wrapWrite(replaceCard),

  exportPersonalData,
  getClosureRequest: wrapRead(getClosureRequest),
  setClosureRequest: wrapWrite(setClosureRequest),
  erasePerson,

  previewClosure: wrapRead(previewClosure),
  closeService: wrapWrite(closeService),
  reopenService: wrapWrite(reopenService),
  listHolidays: wrapRead(listHolidays),
  createHoliday: wrapWrite(createHoliday),
  removeHoliday: wrapWrite(removeHoliday),

  searchPeople: wrapRead(searchPeople),
  getPersonPage: wrapRead(getPersonPage),
  editPerson: wrapWrite(editPerson),
  grantFreeMeals: wrapWrite(grantFreeMeals),
  revokeFreeMeals: wrapWrite(revokeFreeMeals),

  addPupil: wrapWrite(addPupil),
  listClasses: wrapRead(listClasses),
  issueLetters: wrapWrite(issueLetters),
  claimRosterRecord,
  removePupilLogin: wrapWrite(removePupilLogin),
  joinRecords: wrapWrite(joinRecords),

  importRoster,
  importMenus,
  getImportTemplate: wrapRead(getImportTemplate),

  getReport,
  listTopUps: wrapRead(listTopUps),
  exportLedger,

  getTeam: wrapRead(getTeam),
  inviteTeamMember: wrapWrite(inviteTeamMember),
  revokeInvitation: wrapWrite(revokeInvitation),
  removeTeamMember: wrapWrite(removeTeamMember),

  getOfficeStatus,
  recheckPayment,
  dismissPaymentProblem: wrapWrite(dismissPaymentProblem),
  resolveMailProblem: wrapWrite(resolveMailProblem),
  listActivity: wrapRead(listActivity),
};
