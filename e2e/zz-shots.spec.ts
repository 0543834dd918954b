import { deleteMe, updateMe } from '@rhythm/core/contract/accounts'
import { createArcadeEvent } from '@rhythm/core/contract/arcades'
import { sendHeartbeat } from '@rhythm/core/contract/game-sign-in'
import { enterTournament } from '@rhythm/core/contract/tournaments'
import { TestTournament } from '../server/test/tournaments'
import { saveScreenshots } from './support/screenshots'
import { test } from './support/test'
test('shots', async ({ server, openApp }) => {
 test.setTimeout(200000)
 const ids=(await server.charts(10,12,14)).map(c=>c.id)
 const ps=[]; for (const displayName of ['Mika','Wolfgang Amadeus Moz','ステップ太郎','Noor','Ada','Idle Ida']) ps.push(await server.player({displayName}))
 const arcadeId=await server.arcade('Fogline Arcade'); await server.arcade('The Spare Credit')
 const m=await server.device({arcadeId,name:'Dance cabinet, left'}); await server.device({arcadeId,name:'Touch cabinet',gameType:'touch'}); await m.call(sendHeartbeat)
 await server.operator.call(createArcadeEvent,{params:{id:arcadeId},body:{title:'Free play night',startsAt:'2030-01-01T19:00:00Z'}})
 const a=await TestTournament.inQualifiers(server,ids,ps), b=await TestTournament.inQualifiers(server,ids,ps)
 const r=await TestTournament.announce(server,ids,'Midnight Stamina Open of the Northern Coast'); await r.advance(); await ps[1].call(enterTournament,r)
 await TestTournament.announce(server,ids,'Masters')
 for (const [i,p] of ps.slice(0,5).entries()){const g=await server.game(p,m); for(const c of ids) await g.play(c,990000-i*23456)}
 await a.advance(); await b.advance(); await b.win(ps[3],1); await b.win(ps[0],2); await b.win(ps[1],2); await b.win(ps[1],3); await b.advance()
 await ps[4].call(deleteMe); await ps[2].call(updateMe,{body:{profileVisibility:'nobody'}})
 const app=await openApp(ps[0]); let n=10
 const s=()=>saveScreenshots(app,'/tmp/shots/compete/'+n++), c=(i)=>app.getByTestId(i).filter({visible:true}).first().click()
 const open=async t=>{await c('tab-compete');await app.getByTestId('tournament-row').filter({hasText:t}).click()}
 await c('tab-compete'); await s(); await open('Registration'); await s(); await open('Bracket'); await s(); await c('your-path'); await s(); await c('tournament-tab-qualifiers'); await s()
 await open('Finished'); await s(); await open('Announced'); await s()
 await c('tab-compete'); await c('compete-tab-arcades'); await c('arcade-country'); await c('country-picker-US'); await s(); await c('arcade-row'); await s(); await c('arcade-tab-events'); await s(); await c('arcade-tab-boards'); await s(); await app.getByTestId('board-list').getByText('Song 1').click(); await s()
})
